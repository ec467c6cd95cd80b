import { checkedApiUrl } from './apiUrl';

test.each(['https://books.example.com', 'http://localhost:3000', 'http://127.0.0.1:3000'])(
  'a release accepts %s',
  (url) => expect(checkedApiUrl(`${url}/`, true)).toBe(url),
);

test.each([undefined, 'http://books.example.com', 'http://localhost.example.com'])(
  'a release refuses %s',
  (url) => expect(() => checkedApiUrl(url, true)).toThrow(/address/),
);
