export const TEST_PANEL = {
  name: 'Lake house',
  simNumber: '+447700900123',
  password: '1234',
};

export const TEST_CAMERA_LOGIN = {
  username: 'viewer',
  password: 'porch-light-42',
};
