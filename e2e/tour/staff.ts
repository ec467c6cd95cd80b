import {
  button,
  choice,
  completeSignIn,
  entryRows,
  field,
  goBack,
  goHome,
  heading,
  newEmail,
  openSetting,
  setPlan,
  shown,
  typeEntry,
} from '../support/steps';

export const staff = {
  name: 'working with staff',
  routes: ['Sharing', 'SignIn', 'Join', 'History', 'Account'],

  async walk(owner, { stopAt, visitOverlay, newPhone }) {
    await setPlan(owner, 'Pro');
    await openSetting(owner, 'Sharing');
    await stopAt(button(owner, 'Turn on sharing'));
    await button(owner, 'Turn on sharing').click();
    await field(owner, 'Email').fill(newEmail());
    await stopAt(button(owner, 'Send code'));
    await button(owner, 'Send code').click();
    await stopAt(heading(owner, 'Check your email'));
    await button(owner, 'Use another email').click();
    await completeSignIn(owner, newEmail());

    const sam = await newPhone();
    await button(sam, /^Join a shop/).click();
    await field(sam, 'Share code').fill(await owner.getByTestId('share-code').innerText());
    await field(sam, 'Your name').fill('Sam');
    await stopAt(button(sam, 'Join'));
    await button(sam, 'Join').click();
    await typeEntry(sam, { type: 'Income', amount: '9999999.99' });
    await entryRows(sam).click();
    await field(sam, 'Amount').fill('5');
    await button(sam, 'Save').click();

    await choice(owner, 'Entry only').waitFor();
    await stopAt(button(owner, /^Who changed what/));
    await visitOverlay(button(owner, 'Regenerate code'));
    await visitOverlay(button(owner, 'Stop sharing'));
    await button(owner, /^Who changed what/).click();
    await stopAt(button(owner, /^Changed by Sam/));
    await goBack(owner);

    await sam.context().setOffline(true);
    await typeEntry(sam, { type: 'Income', amount: '3' });
    await stopAt(shown(sam, 'not sent yet'));
    await openSetting(sam, 'Ledgers');
    await visitOverlay(button(sam, /^Leave/));
    await goHome(sam);
    await visitOverlay(button(owner, 'Remove Sam'), 'Remove');
    await button(owner, 'Remove Sam').waitFor({ state: 'hidden' });
    await sam.context().setOffline(false);
    await visitOverlay(button(sam, 'See the list'));
    await visitOverlay(button(sam, 'Dismiss'));

    await goBack(owner);
    await openSetting(owner, 'Account');
    await stopAt(button(owner, 'Sign out'));
    await visitOverlay(button(owner, 'Delete account'));
  },
};
