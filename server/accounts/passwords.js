import argon2 from 'argon2';

// OWASP's setting for argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// One keyboard sends "ñ" as a letter, and another as "n" and a tilde.
const normalised = (password) => password.normalize('NFKC');

export const hashPassword = (password) => argon2.hash(normalised(password), COST);

export const passwordMatches = (hash, password) => argon2.verify(hash, normalised(password));
