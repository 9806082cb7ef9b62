import {expect} from '@playwright/test';
import {createFolder, expectLogged, goBack, startNote} from './support/steps';
import {eventually} from './support/user';

export default {
  async 'Two keys before a render, and Return after an autocorrection'(
    user,
    {fabric},
  ) {
    await createFolder(user, 'Notes');
    await startNote(user, 'List');
    for (const event of [
      ['topKeyPress', {key: 'Backspace'}],
      ['topSubmitEditing', {text: ''}],
    ]) {
      await user.tap(/^Add (checklist|item)$/);
      const empty = await user.input('Item');
      fabric.send(empty, ...event);
      fabric.send(empty, ...event);
    }
    await user.tap(/^Add (checklist|item)$/);
    await user.type('Item', 'tomatoe');
    const item = await user.input('Item');
    fabric.send(item, 'topChange', {text: 'tomato', eventCount: 2});
    fabric.send(item, 'topSelectionChange', {selection: {start: 6, end: 6}});
    fabric.send(item, 'topSubmitEditing', {text: 'tomato'});
    await user.type('Item', 'basil');
    await user.sees('tomato', 'basil');
    expect(user.texts()).not.toContain('e');
  },

  async 'The editor loads no page but its own'(user, phone) {
    await createFolder(user, 'Notes');
    await user.tap('New note');
    const webView = await user.view('RNCWebView');
    for (const url of ['about:blank', 'https://example.org/']) {
      phone.fabric.send(webView, 'topShouldStartLoadWithRequest', {
        url,
        lockIdentifier: 1,
      });
      expect(phone.web_view_may_load).toBe(url === 'about:blank');
    }
    expect(phone.opened).toEqual([]);
  },

  async 'A screen reader reaches the menu of a card'(user, {fabric}) {
    await createFolder(user, 'Notes');
    await startNote(user, 'Old');
    await goBack(user);
    const card = await user.control(/^Old/);
    const {name} = card.props.accessibilityActions.find(it =>
      /^Delete/.test(it.label),
    );
    fabric.send(card, 'topAccessibilityAction', {actionName: name});
    await user.sees('Undo');
  },

  async 'Errors that nothing catches are logged'(user, phone) {
    await user.sees('No folders yet');
    phone.runtime.onUnhandled(1, new RangeError());
    await expectLogged(phone, /Unhandled rejection/);
    phone.runtime.call(() => JSON.parse('{'));
    await eventually(() => expect(phone.faults.splice(0)).toHaveLength(1));
    await expectLogged(phone, /Uncaught error/);
  },
};
