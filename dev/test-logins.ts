export const TEST_PANEL = {
  name: 'Lake house',
  simNumber: '+447700900123',
  password: '1234',
};
