/** How much of the ground colour lies over a photo: enough for ink to read at 4.5:1 on any picture. */
export const SCRIM_OPACITY = 0.64;
