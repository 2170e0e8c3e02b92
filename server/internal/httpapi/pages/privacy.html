<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0a1628" />
    <title>Privacy policy · Bible Family Tree</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>Bible Family Tree</header>
    <main>
      <h1>Privacy policy</h1>
      <p class="summary">
        You can explore the tree without an account. If you sign in, we keep your email address and
        what you save. There are no ads and no analytics, and we do not sell your data.
      </p>

      <h2>Without an account</h2>
      <p>
        The tree, the stories and search are part of the app and stay on your device. When you open
        a verse, the app asks our server for that passage. We keep no history of what you read.
      </p>

      <h2>With an account</h2>
      <ul>
        <li><strong>Your email address</strong>, used to send you sign-in codes.</li>
        <li>
          <strong>Your notes, study sets and preferences</strong>, so that they appear on your other
          devices. Preferences are your translation and your position in the tree. Other users
          cannot see them. They are not end-to-end encrypted.
        </li>
        <li>
          <strong>Your sign-ins</strong>: one record for each, with the day it was last used. It is
          removed when you sign out, or after a year without use.
        </li>
        <li>
          <strong>Your purchase record</strong>: the store, its receipt or reference, the date and
          whether it was refunded. We never see your card or payment details.
        </li>
      </ul>
      <p>
        A sign-in code is stored only in scrambled form and expires after 10 minutes. To prevent
        abuse, we count sign-in requests by IP address for an hour, and by a scrambled form of the
        email address for a day.
      </p>

      <h2>Who else handles data</h2>
      <ul>
        <li><strong>Our email provider</strong> delivers your sign-in codes.</li>
        <li><strong>Apple or Google</strong> takes your payment and confirms it to us.</li>
        <li>
          <strong>Sentry</strong> may receive a technical report if the app crashes. Reports never
          include your notes or your email address.
        </li>
      </ul>

      <h2>Deleting your account</h2>
      <p>
        You can delete your account from the Account tab. This erases your email address, notes,
        study sets and preferences from our database at once and signs out every device. Copies in
        backups remain until those backups are replaced. We keep the purchase record and an account
        number with its dates, without your email address, so that you can restore your purchase
        later.
      </p>

      <h2>Children</h2>
      <p>
        Children can explore without an account. An account or a purchase for a child should be set
        up by a parent or guardian.
      </p>

      <h2>Questions</h2>
      <p>Use the support contact on the app's page in the App Store or Google Play.</p>
    </main>
    <footer><a href="terms">Terms of use</a></footer>
  </body>
</html>
