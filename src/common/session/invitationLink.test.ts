import { browserLinkOf } from '../api/protocol';
import { appLinkOf, invitationIn } from './invitationLink';

const invitation = {
  baseUrl: 'https://docs.example.com:8443/a%20b',
  username: "josé+o'neil@x",
  code: '0f',
};

test('both kinds of link read back', () => {
  expect(invitationIn(appLinkOf(invitation), null)).toEqual(invitation);
  expect(invitationIn(browserLinkOf(invitation), invitation.baseUrl)).toEqual(invitation);
});

test('in a browser, a link cannot name another server', () => {
  const link = `${browserLinkOf(invitation)}&server=https://other.example.com`;
  expect(invitationIn(link, invitation.baseUrl)).toEqual(invitation);
});

test.each([
  'server=http://docs.example.com&user=a&invite=0f',
  'server=docs.example.com&user=jos%C3',
  '',
])('the fragment "%s" is no invitation', (fragment) =>
  expect(invitationIn(`fieldcapture://invite#${fragment}`, null)).toBeUndefined(),
);
