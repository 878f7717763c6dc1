export const getDatabaseFileName = (memberId: string) =>
  `member-${memberId}.sqlite`;

/** For the member's own tracks and photos, which must outlive a removal. */
export const getMemberDirectory = (memberId: string) => `members/${memberId}`;

/** For files fetched from the server. It is deleted when the member is removed. */
export const getDownloadDirectory = (memberId: string) =>
  `${getMemberDirectory(memberId)}/downloads`;

/** The file of a track recorded on this device. */
export const getTrackPath = (memberId: string, trackId: string) =>
  `${getMemberDirectory(memberId)}/tracks/${trackId}`;

/** The file of a photo added on this device. iOS displays no image file without an extension. */
export const getPhotoPath = (memberId: string, photoId: string) =>
  `${getMemberDirectory(memberId)}/photos/${photoId}.jpg`;
