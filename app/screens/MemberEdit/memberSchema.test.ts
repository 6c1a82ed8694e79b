import { buildMemberSchema, getDefaultValues, parseBirthday } from './memberSchema';
import { buildMember } from '../../../dev/testing/members';

it.each([
  ['19900102', '1990-01-02'],
  ['1990.1.2', '1990-01-02'],
  ['1990年1月2日', '1990-01-02'],
  ['19900230', null],
  ['20260311', null],
  ['0102', null],
])('parses the birthday %p as %p', (text, birthday) => {
  expect(parseBirthday(text, '2026-03-10')).toBe(birthday);
});

it.each([
  ['王芳', { name: '王芳', phone: '' }],
  ['138 0013 6621', { name: '', phone: '13800136621' }],
  ['沪a12345', { name: '', phone: '', licencePlate: '沪A12345' }],
  ['6621', { name: '', phone: '' }],
])('starts a new member from the search %p', (search, expected) => {
  expect(getDefaultValues(undefined, search)).toMatchObject(expected);
});

it.each([
  [null, true],
  ['13800136621', false],
])('accepts a blank phone for a member whose phone is %p: %p', (phone, isAccepted) => {
  const member = buildMember({ phone });

  expect(buildMemberSchema(member).safeParse({ ...getDefaultValues(member), phone: '' }).success).toBe(isAccepted);
});
