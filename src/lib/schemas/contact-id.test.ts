import { contactIdFormSchema } from './contact-id';

const FORM_VALUES = { enabled: true, centreNumber: '020 7946-0000', account: ' 0b1f ', cycleHours: ' 024 ' };

it('cleans the values as people type them', () => {
  expect(contactIdFormSchema.parse(FORM_VALUES)).toEqual({ enabled: true, centreNumber: '02079460000', account: '0B1F', cycleHours: 24 });
});

it.each(['123', '12345', '12G4'])('rejects the account %j', (account) => {
  expect(contactIdFormSchema.safeParse({ ...FORM_VALUES, account }).error.issues[0].message).toBe('contactId.errors.account');
});

it.each(['', '0', '1000', '1.5', '1e2', '-1', '9'.repeat(30)])('rejects the cycle hours %j', (cycleHours) => {
  expect(contactIdFormSchema.safeParse({ ...FORM_VALUES, cycleHours }).error.issues[0].message).toBe('contactId.errors.cycleHours');
});
