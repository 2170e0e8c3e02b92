<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0a1628" />
    <title>Terms of use · Bible Family Tree</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>Bible Family Tree</header>
    <main>
      <h1>Terms of use</h1>
      <p class="summary">
        Bible Family Tree is a study aid. Exploring is free, one purchase unlocks the rest, and what
        you write stays yours.
      </p>

      <h2>The content</h2>
      <p>
        Every person and relationship cites Scripture. The stories and the choice of people and
        verses were written by an AI model from those passages and have not been reviewed by
        scholars, so check the verses before you teach from them. Dates are approximate, and the
        meaning of some names is disputed.
      </p>
      <p>
        Verses come from the World English Bible, the King James Version and the American Standard
        Version, which are public-domain texts. Name data draws on STEP Bible (CC BY 4.0) and
        Strong's Concordance.
      </p>

      <h2>The Scholar purchase</h2>
      <p>
        Scholar is a single payment, not a subscription. It belongs to one account and works on
        every device where you sign in. The App Store or Google Play handles payment and refunds
        under its own terms. After a refund, Scholar features lock again and your notes stay
        readable.
      </p>

      <h2>Your account and your writing</h2>
      <p>
        Anyone who can read your email can sign in as you, so keep that mailbox secure. Your notes
        and study sets belong to you; we store them only to sync them between your devices. An
        account holds up to 500 notes and 100 study sets. You may print and share the PDFs you
        export, and you can delete your account at any time from the Account tab.
      </p>

      <h2>Fair use</h2>
      <p>Do not try to enter someone else's account, disrupt the service or forge a purchase.</p>

      <h2>Availability</h2>
      <p>
        The tree works offline. Sign-in, sync and verse text need our server, which may sometimes be
        unavailable. The app is provided as it is, without warranty, as far as the law allows. These
        terms do not limit your rights as a consumer.
      </p>

      <h2>Questions</h2>
      <p>Use the support contact on the app's page in the App Store or Google Play.</p>
    </main>
    <footer><a href="privacy">Privacy policy</a></footer>
  </body>
</html>
