declare module 'bitmap-sdf' {
  export default function computeDistanceField(
    pixels: Uint8Array,
    options: { width: number; height: number; channel: number; radius: number; cutoff: number },
  ): Float32Array;
}
