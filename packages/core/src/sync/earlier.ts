// A restore loses the accounts made since the backup. Their libraries are still on people's phones, under old ids.
import { v5 } from 'uuid';
import { type Libraries, libraryOf, ownerIdsIn, withLibrary } from '../library/state';
import { withoutOwner } from './guest';
import { mergeLibraries } from './merge';

/** Never change this: stored digests are compared with new ones. */
const NAMESPACE = 'b3a7c1de-52f0-4c69-8e14-7d90a6f2c385';

/** Enough to stop someone guessing by hand, and too little to work the password out from. */
const CHECK_DIGITS = 4;

const digest = (...parts: string[]): string => v5(JSON.stringify(parts), NAMESPACE);

const checkOf = (ownerId: string, password: string): string =>
  digest(ownerId, password).slice(0, CHECK_DIGITS);

/** Notes who signed in: by address and password, or by a provider's identity and no password. */
export function withHolder(
  libraries: Libraries,
  ownerId: string,
  login: string,
  password: string,
): Libraries {
  const holder = { login: digest(login), check: checkOf(ownerId, password) };
  return withLibrary(libraries, ownerId, { ...libraryOf(libraries, ownerId), holder });
}

/** The other accounts here with this one's login. A server has one account for a login, so they are gone. */
export function earlierOwners(libraries: Libraries, ownerId: string): string[] {
  const login = libraryOf(libraries, ownerId).holder?.login;
  if (login === undefined) return [];
  return ownerIdsIn(libraries).filter(
    (id) => id !== ownerId && libraryOf(libraries, id).holder?.login === login,
  );
}

/** Those of them that had this password. Addresses are not verified, so the address alone proves nothing. */
export function provenOwners(libraries: Libraries, ownerId: string, password: string): string[] {
  return earlierOwners(libraries, ownerId).filter(
    (id) => libraryOf(libraries, id).holder?.check === checkOf(id, password),
  );
}

export function inherit(libraries: Libraries, earlierId: string, ownerId: string): Libraries {
  const merged = mergeLibraries(libraryOf(libraries, ownerId), libraryOf(libraries, earlierId));
  return withLibrary(withoutOwner(libraries, earlierId), ownerId, merged);
}
