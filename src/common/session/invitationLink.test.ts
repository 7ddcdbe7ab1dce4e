import { buildBrowserLink } from '../api/protocol';
import { buildAppLink, parseInvitation } from './invitationLink';

const invitation = {
  baseUrl: 'https://docs.example.com:8443/a%20b',
  username: "josé+o'neil@x",
  code: '0f',
};

test('both kinds of link read back', () => {
  expect(parseInvitation(buildAppLink(invitation), null)).toEqual(invitation);
  expect(parseInvitation(buildBrowserLink(invitation), invitation.baseUrl)).toEqual(invitation);
});

test('in a browser, a link cannot name another server', () => {
  const link = `${buildBrowserLink(invitation)}&server=https://other.example.com`;
  expect(parseInvitation(link, invitation.baseUrl)).toEqual(invitation);
});

test.each([
  'server=http://docs.example.com&user=a&invite=0f',
  'server=docs.example.com&user=jos%C3',
  '',
])('the fragment "%s" is no invitation', (fragment) =>
  expect(parseInvitation(`fieldcapture://invite#${fragment}`, null)).toBeUndefined(),
);
