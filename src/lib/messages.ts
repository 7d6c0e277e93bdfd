// On-screen wording that more than one feature shows.
export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
export const COPY_FAILED_MESSAGE = "Couldn't copy, try again";
export const UNSUPPORTED_LINK_MESSAGE = "This link type isn't supported.";
