// Ways to pick among mentions, which every step of reading a time shares.

export const withRole = (mentions, ...roles) => mentions.filter(({ role }) => roles.includes(role));

export const ofKind = (mentions, kind) => mentions.filter((one) => one.kind === kind);

export const isAlternative = ({ link }) => link === 'or' || link === 'orElse';
