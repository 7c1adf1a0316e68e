/** A download failure whose cause the user can act on. */
export class DownloadError extends Error {
  constructor(readonly reason: 'stalled' | 'tooLarge' | 'incomplete') {
    super(`Region download failed with reason ${reason}`);
  }
}
