/** Of the cart beside the grid, in a wide window. */
export const CART_WIDTH = 380;
