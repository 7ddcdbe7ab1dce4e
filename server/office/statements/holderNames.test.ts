import { indexByName } from './holderNames';

const find = indexByName(
  [
    ...['José Peña', "Mary-Anne O'Neil", 'John A. Smith', 'John B. Smith', 'María García'],
    ...['María García López', 'Bartholomew Featherstonehaugh', 'Lee'],
  ].map((displayName) => ({ displayName })),
);

test.each([
  ['JOSE PENA', ['José Peña']],
  ['PENA,JOSE', ['José Peña']],
  ['MR JOSE L PENA JR', ['José Peña']],
  ['J PENA', ['José Peña']],
  ['MARYANNE ONEIL', ["Mary-Anne O'Neil"]],
  ['SMITH/JOHN ADAM', ['John A. Smith']],
  ['JOHN SMITH', ['John A. Smith', 'John B. Smith']],
  ['MARIA GARCIA', ['María García']],
  ['BARTHOLOMEW FEATHERST', ['Bartholomew Featherstonehaugh']],
  ['JOSEPH PENA', []],
  ['JOHN C SMITH', []],
  ['ANN LEE', []],
  ['', []],
])('the name "%s" on a card is %j', (cardName, expected) => {
  expect(find(cardName).map(({ displayName }) => displayName)).toEqual(expected);
});
