import { renderHook, waitFor } from '@testing-library/react-native';
import { moveApp, phone, reportNetwork } from '../testing/phone';
import { useOnline } from './connection';

test('a connection that came back unannounced is noticed on return to the front', async () => {
  phone.isOnline = false;
  const { result } = renderHook(useOnline);
  await waitFor(() => expect(result.current).toBe(false));

  phone.isOnline = true;
  await moveApp('active');
  expect(result.current).toBe(true);

  await reportNetwork('NONE');
  expect(result.current).toBe(false);
});
