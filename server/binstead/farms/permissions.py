"""Pure rules for what a member can do on a farm."""

from dataclasses import dataclass
from datetime import UTC, datetime

from binstead.errors import ApiError
from binstead.farms.schemas import Permissions
from binstead.members.models import Role


@dataclass(frozen=True, kw_only=True)
class AccessPolicy:
    """What a route requires of the caller's permissions."""

    roles: tuple[Role, ...] = ("owner", "editor", "viewer")
    allows_read_only_farm: bool = False
    requires_paid_features: bool = False


ANY_MEMBER = AccessPolicy(allows_read_only_farm=True)
PAID_MEMBER = AccessPolicy(allows_read_only_farm=True, requires_paid_features=True)
EDITOR = AccessPolicy(roles=("owner", "editor"))
PAID_EDITOR = AccessPolicy(roles=("owner", "editor"), requires_paid_features=True)
OWNER = AccessPolicy(roles=("owner",))
OWNER_EVEN_IF_READ_ONLY = AccessPolicy(roles=("owner",), allows_read_only_farm=True)


def derive_permissions(
    *,
    role: Role,
    is_extra_farm: bool,
    owner_expires_at: datetime | None,
    member_expires_at: datetime | None,
) -> Permissions:
    """`is_extra_farm` is true for each of the owner's farms except the oldest."""
    expires_at = max(filter(None, (owner_expires_at, member_expires_at)), default=None)
    return Permissions(
        role=role,
        is_read_only=is_extra_farm and not is_subscription_active(owner_expires_at),
        has_paid_features=is_subscription_active(expires_at),
        paid_features_expire_at=expires_at,
    )


def is_subscription_active(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at > datetime.now(UTC)


def check_permissions(permissions: Permissions, policy: AccessPolicy) -> None:
    if permissions.role not in policy.roles:
        message = f"role is {permissions.role}, but must be {' or '.join(policy.roles)}"
        raise ApiError("roleForbidden", message)
    if permissions.is_read_only and not policy.allows_read_only_farm:
        raise ApiError("farmReadOnly", "farm is read-only because its owner's subscription lapsed")
    if policy.requires_paid_features and not permissions.has_paid_features:
        raise ApiError("subscriptionRequired", "neither the owner nor the caller is subscribed")
