// An imported moment's id is a UUID that encodes its origin:
//
//   eeeeeeee-eeee-eeee-Vppp-pppppppppppp
//
// `e` is a hash of the external entry's key and `p` a hash of the photo, or zeros for none. `V`, the
// UUID variant digit, marks the primary moment, which has the note and the mood. A later import can
// therefore find what is new from ids alone. Changing this format would duplicate imported entries.

import { v5 as createUuidV5 } from 'uuid';

const UUID_NAMESPACE = '6f1c2b0e-93d4-4a57-8c3e-52b7a90d41f6';
const VARIANT_INDEX = 19;
const PRIMARY_VARIANT = '8';
const SECONDARY_VARIANT = '9';

export const NO_PHOTO_HASH = '000-000000000000';

export interface MomentId {
  entryHash: string;
  isPrimary: boolean;
  photoHash: string;
}

export const formatMomentId = ({ entryHash, isPrimary, photoHash }: MomentId): string =>
  entryHash + (isPrimary ? PRIMARY_VARIANT : SECONDARY_VARIANT) + photoHash;

export const parseMomentId = (id: string): MomentId => ({
  entryHash: id.slice(0, VARIANT_INDEX),
  isPrimary: id[VARIANT_INDEX] === PRIMARY_VARIANT,
  photoHash: id.slice(VARIANT_INDEX + 1),
});

export const hashEntryKey = (key: string): string =>
  parseMomentId(createUuidV5(key, UUID_NAMESPACE)).entryHash;

/** A hash does not depend on the photo's index. Each repeat of a checksum gets its own hash. */
export function hashPhotos(checksums: readonly string[]) {
  return checksums.map((checksum, index) => {
    const occurrence = checksums.slice(0, index).filter((earlier) => earlier === checksum).length;
    const uuid = createUuidV5(`${checksum.toLowerCase()}/${occurrence}`, UUID_NAMESPACE);
    return { checksum, photoHash: parseMomentId(uuid).photoHash };
  });
}
