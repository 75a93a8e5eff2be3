"""Every error reason, grouped by HTTP status."""

from typing import Literal, get_args

BadRequestReason = Literal["codeExpired", "malformedRequest"]
UnauthorizedReason = Literal["unauthenticated"]
PaymentRequiredReason = Literal["subscriptionRequired", "farmLimitReached", "farmReadOnly"]
ForbiddenReason = Literal["roleForbidden", "invitationWrongAccount"]
NotFoundReason = Literal["notFound"]
MethodNotAllowedReason = Literal["methodNotAllowed"]
ConflictReason = Literal[
    "overCapacity",
    "insufficientStock",
    "grainMismatch",
    "stockChanged",
    "predatesAdjustment",
    "binEmpty",
    "binNotEmpty",
    "yardNotEmpty",
    "loadVoided",
    "transferNotCorrectable",
    "duplicateId",
    "duplicateName",
    "unknownGrain",
    "grainInUse",
    "elementHasBin",
    "limitExceeded",
    "alreadyMember",
    "alreadyInvited",
    "selfInvitation",
    "ownerImmutable",
    "invitationExpired",
    "invitationRevoked",
    "invitationAnswered",
    "accountMismatch",
]
GoneReason = Literal["deleted"]
TooLargeReason = Literal["requestTooLarge"]
UnprocessableReason = Literal["invalidField", "invalidReceipt"]
TooManyRequestsReason = Literal["rateLimited"]
InternalReason = Literal["internalError"]
UnavailableReason = Literal["databaseUnavailable", "mailUnavailable", "storeUnavailable"]

ErrorReason = Literal[
    BadRequestReason,
    UnauthorizedReason,
    PaymentRequiredReason,
    ForbiddenReason,
    NotFoundReason,
    MethodNotAllowedReason,
    ConflictReason,
    GoneReason,
    TooLargeReason,
    UnprocessableReason,
    TooManyRequestsReason,
    InternalReason,
    UnavailableReason,
]

REASONS_BY_STATUS = {
    400: BadRequestReason,
    401: UnauthorizedReason,
    402: PaymentRequiredReason,
    403: ForbiddenReason,
    404: NotFoundReason,
    405: MethodNotAllowedReason,
    409: ConflictReason,
    410: GoneReason,
    413: TooLargeReason,
    422: UnprocessableReason,
    429: TooManyRequestsReason,
    500: InternalReason,
    503: UnavailableReason,
}

STATUS_BY_REASON: dict[ErrorReason, int] = {
    reason: status for status, reasons in REASONS_BY_STATUS.items() for reason in get_args(reasons)
}
