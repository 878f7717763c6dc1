export const getDatabaseFileName = (memberId: string) =>
  `member-${memberId}.sqlite`;

/** For the member's own tracks and photos, which must outlive a removal. */
export const getMemberDirectory = (memberId: string) => `members/${memberId}`;

/** For files fetched from the server. It is deleted when the member is removed. */
export const getDownloadDirectory = (memberId: string) =>
  `${getMemberDirectory(memberId)}/downloads`;
