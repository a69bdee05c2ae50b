import { getOrigin } from './getOrigin';

describe('getOrigin', () => {
  it('ignores the client-supplied entries of X-Forwarded-For', () => {
    expect(getOrigin('192.0.2.1, 192.0.2.2, 203.0.113.7', '127.0.0.1')).toBe('203.0.113.7');
  });

  it('falls back to the socket address without the header', () => {
    expect(getOrigin(undefined, '127.0.0.1')).toBe('127.0.0.1');
  });

  it.each(['2001:db8:0:7::1', '2001:0DB8:0000:0007:aaaa:bbbb:cccc:dddd', '2001:db8::7:1:2:3:4'])(
    'reduces %s to its /64 prefix',
    (address) => {
      expect(getOrigin(address)).toBe('2001:db8:0:7');
    },
  );

  it('keeps an IPv4-mapped address whole', () => {
    expect(getOrigin('::ffff:203.0.113.7')).toBe('::ffff:203.0.113.7');
  });
});
