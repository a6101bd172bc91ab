// The password of every seeded account; server/dev/seed/users.py sets it.
module.exports = { SEED_PASSWORD: 'guidao-dev' };
