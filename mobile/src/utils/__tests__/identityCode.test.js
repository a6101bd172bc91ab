import vectors from '../../../../server/tests/identity_code_vectors.json';
import { computeCodeTimestamp, signIdentityCode } from '../identityCode';

test.each(vectors)('signs the server\'s vector "$name"', ({ signedAt, payload, ...fields }) => {
  const timestamp = computeCodeTimestamp(signedAt * 1000);
  expect(signIdentityCode({ ...fields, timestamp })).toBe(payload);
});
