<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0c3a24" />
    <title>Binstead invitation</title>
    <style>
      body {
        margin: 0;
        background: #f8faf7;
        color: #1b1b1b;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        overflow-wrap: anywhere;
      }
      header {
        padding: 3rem 1rem 5rem;
        background: linear-gradient(135deg, #0c3a24, #17663a, #2e7d32);
        color: #fff;
        font-size: 1.5rem;
        font-weight: 700;
        text-align: center;
      }
      svg {
        display: block;
        margin: 0 auto 0.25rem;
        fill: none;
        stroke: #aeea00;
        stroke-linejoin: round;
        stroke-width: 1.5;
      }
      main {
        box-sizing: border-box;
        width: min(28rem, 100% - 2rem);
        margin: -3rem auto 2rem;
        padding: 1.75rem 1.5rem 0.75rem;
        border: 1px solid #e2e8f0;
        border-radius: 1.5rem;
        background: #fff;
      }
      h1 {
        margin: 0;
        font-size: 1.5rem;
        line-height: 1.25;
      }
      p {
        color: #566376;
      }
      a {
        display: block;
        margin: 1.5rem 0;
        padding: 0.875rem;
        border-radius: 1rem;
        background: #2e7d32;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a:active {
        background: #1b5e20;
      }
    </style>
  </head>
  <body>
    <header>
      <svg width="56" height="56" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M5 9l7-6 7 6v12H5zM5 9h14M5 13h14M5 17h14" />
      </svg>
      Binstead
    </header>
    <main>
      {% if invitation is none %}
      <h1>We can't find this invitation</h1>
      <p>Check that you opened the whole link, or ask the farm's owner to invite you again.</p>
      {% elif invitation.status == "pending" %}
      <h1>Join {{ invitation.farm_name }}</h1>
      <p>{{ describe_invitation(invitation) }}</p>
      <a href="binstead://invitations/{{ invitation.id }}">Open in Binstead</a>
      <p>
        New to Binstead? Install it on your phone and sign in with the email address that got this
        invitation. You'll find it at the top of your farm list.
      </p>
      {% elif invitation.status == "accepted" %}
      <h1>You've accepted this invitation</h1>
      <a href="binstead://invitations/{{ invitation.id }}">Open in Binstead</a>
      {% elif invitation.status == "declined" %}
      <h1>You've declined this invitation</h1>
      <p>Changed your mind? Ask the farm's owner to invite you again.</p>
      {% elif invitation.status == "revoked" %}
      <h1>This invitation was withdrawn</h1>
      <p>If you still need to join, ask the farm's owner to invite you again.</p>
      {% else %}
      <h1>This invitation has expired</h1>
      <p>Ask the farm's owner to invite you again.</p>
      {% endif %}
    </main>
  </body>
</html>
