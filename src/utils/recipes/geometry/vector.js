'worklet';

export const ORIGIN = { x: 0, y: 0, z: 0 };

export function calculateDotProduct(vectorA, vectorB) {
  return vectorA.x * vectorB.x + vectorA.y * vectorB.y + vectorA.z * vectorB.z;
}

export function calculateLength({ x, y, z }) {
  return Math.sqrt(x * x + y * y + z * z);
}

export function scaleVector({ x, y, z }, factor) {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** Returns base + factor * vector. */
export function addScaledVector(base, vector, factor) {
  return {
    x: base.x + factor * vector.x,
    y: base.y + factor * vector.y,
    z: base.z + factor * vector.z,
  };
}
