import { setupNameSchema } from './setup-name';

it.each([
  [' Kitchen   PIR\r\n', 'Kitchen PIR'],
  ['\uFEFFHall\u200B', 'Hall'],
  ['Ku\u0308che', 'Küche'],
  ['Sixteen letters!', 'Sixteen letters!'],
  ['{pwd}', '{pwd}'],
])('accepts %j as %j', (input, expectedName) => {
  expect(setupNameSchema.parse(input)).toBe(expectedName);
});

it.each(['Hall#1', 'Hall*', 'Hall＃1', 'Hall\n12340', 'Hall\u20281', 'Hall\uE000'])('rejects the characters of %j', (input) => {
  expect(setupNameSchema.safeParse(input).error.issues).toMatchObject([{ message: 'sync.errors.nameCharacters' }]);
});

it.each(['', '   ', 'Seventeen letters'])('rejects the length of %j', (input) => {
  expect(setupNameSchema.safeParse(input).error.issues).toMatchObject([{ message: 'sync.errors.nameLength' }]);
});
