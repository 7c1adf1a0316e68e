/** Native capabilities for recording, importing and sending tracks. */
export type TrackServices = object;
