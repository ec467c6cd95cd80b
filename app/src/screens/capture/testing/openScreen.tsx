import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Image, Text } from 'react-native';
import { aiConsent } from '../../../services/ai/aiAction';
import { draftOf } from '../../../services/capture/testing/drafts';
import { listEntries } from '../../../storage/entryList';
import { openShop } from '../../../storage/testing/shop';
import { renderOnPhone } from '../../../testing/renderOnPhone';
import { EditorScreen } from '../../editor/EditorScreen';
import { ReceiptScreen } from '../../receipt/ReceiptScreen';
import { VoiceScreen } from '../../voice/VoiceScreen';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Queries then settle inside the step that caused them.
notifyManager.setScheduler(queueMicrotask);
Image.getSize = (_uri, measured) => measured(1600, 2400);

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name, role = 'button') => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};
export const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

/** Serves as the reply to a recording and to a photo. */
export function replyOf(fields) {
  const usage = { monthKey: '2026-05', used: 1, limit: 30 };
  return { ...draftOf(fields), transcript: 'Some words', drafts: [draftOf(fields)], usage };
}

/** Opens a screen over Home, on real books. `ai` stands in for the server and is given each upload. */
export async function openScreen(name, prepare = async () => ({})) {
  const ai = jest.fn(async () => replyOf());
  const call = async (route, _reply, request) =>
    route.includes('/ai/') ? ai(request.body, request.signal) : { token: 'install' };
  const shop = await openShop({ api: { call } });
  await shop.write((tx) => aiConsent.write(tx, true));
  const params = { ledgerId: shop.ledgerId, ...(await prepare(shop)) };

  function Home({ navigation }) {
    useEffect(() => navigation.navigate(name, params), [navigation]);
    return <Text>Home</Text>;
  }
  const Paywall = ({ route }) => <Text>Paywall for {route.params.reason}</Text>;
  await renderOnPhone(
    { Home, Paywall, Editor: EditorScreen, Voice: VoiceScreen, Receipt: ReceiptScreen },
    { shop },
  );
  const saved = (ledgerId = shop.ledgerId) =>
    shop.read((db) => listEntries(db, { ledgerId }, { limit: 9 }));
  return { ...shop, ai, saved };
}
