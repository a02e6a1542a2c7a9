export const THIGH_LENGTH = 42;
export const SHIN_LENGTH = 41;
export const UPPER_ARM_LENGTH = 28;
export const FOREARM_LENGTH = 24;
export const HIP_HALF_WIDTH = 8.2;
export const SHOULDER_HALF_WIDTH = 15;
/** From the hip joints to the shoulder joints. */
export const SPINE_LENGTH = 45;
/** From hip to ankle, with the knee straight but not locked. */
export const LEG_REACH = THIGH_LENGTH + SHIN_LENGTH - 0.05;
export const ANKLE_HEIGHT = 7.5;
/** Horizontal distance from the ankle to the ball of the foot. */
export const ANKLE_TO_BALL = 11.5;
export const STANDING_HEIGHT = LEG_REACH + ANKLE_HEIGHT;
