/** Handlebars templates, rendered with `operatorName` and `operatorEmail`. */
export const LEGAL_PAGES = [
  {
    path: '/terms',
    title: 'Terms of use',
    template: `
<p>{{operatorName}} runs this Daycomb service. By signing in you agree to these terms.</p>
<h2>Your content</h2>
<p>What you put in Daycomb stays yours. We store and deliver it only to run the service for you and
the people you share it with. You can export it or delete it at any time.</p>
<h2>What is not allowed</h2>
<p>There is no tolerance for abuse, harassment, spam or unlawful content. You can block anyone and
report any conversation from inside the app. We read reports, and may remove content or close an
account that breaks these terms.</p>
<h2>Subscriptions</h2>
<p>Pro and Max are bought from your phone's app store and renew until you cancel them there, at least
24 hours before the period ends. The store handles refunds. After a plan ends, items above the Free
limits are kept but cannot be changed.</p>
<h2>Business use</h2>
<p>You are responsible for the quotes, invoices and tax figures that you send. Card payments are made
under your own agreement with your card acquirer.</p>
<h2>Reminders and travel times</h2>
<p>Travel times are estimates, and your phone decides when notifications appear. Do not rely on them
alone where being late would cause harm.</p>
<p>Questions: <a href="mailto:{{operatorEmail}}">{{operatorEmail}}</a></p>`,
  },
  {
    path: '/privacy',
    title: 'Privacy',
    template: `
<p>{{operatorName}} is responsible for the data in this Daycomb service. There are no adverts and no
tracking, and nothing is sold.</p>
<h2>What we store</h2>
<p>Your email address, name and handle, and what you create: events, habits, to-dos, countdowns,
messages, files and business records. Messages are encrypted in transit, but not end to end.
When messages are reported, a copy is mailed to us, and the service stores it for 90 days.</p>
<h2>What we do not store</h2>
<p>Your position is used to work out a travel time and is then discarded. Your phone's own calendars
never leave the phone. We never see card numbers.</p>
<h2>Who else receives data</h2>
<ul>
  <li>The people you message, invite or work with see what you share with them.</li>
  <li>Mapbox receives requests for the map around a place that you open.</li>
  <li>Google's Crashlytics receives crash reports, without your content.</li>
  <li>Apple or Google confirms your subscription.</li>
  <li>Xero and your card acquirer receive business records, only if you connect them.</li>
</ul>
<h2>Your choices</h2>
<p>Settings lets you export everything or delete your account. You can also
<a href="/delete-account">delete it on the web</a>. Hours that you worked for someone else's business
stay with that business, without your name.</p>
<p>Questions: <a href="mailto:{{operatorEmail}}">{{operatorEmail}}</a></p>`,
  },
  {
    path: '/contact',
    title: 'Contact',
    template: `
<p>For help, or to report a problem, write to {{operatorName}}.</p>
<a class="button" href="mailto:{{operatorEmail}}">{{operatorEmail}}</a>`,
  },
];
