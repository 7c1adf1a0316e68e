/** Native capabilities for sign-in and users' content. */
export type AccountServices = object;
