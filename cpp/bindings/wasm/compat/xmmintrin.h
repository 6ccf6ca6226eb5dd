#pragma once

// The SSE intrinsics that pffft uses, as vector extensions that clang compiles to wasm SIMD.

typedef float __m128 __attribute__((vector_size(16)));

#define _mm_setzero_ps() ((__m128){0.0f, 0.0f, 0.0f, 0.0f})
#define _mm_set1_ps(value) ((__m128){(value), (value), (value), (value)})
#define _mm_add_ps(first, second) ((first) + (second))
#define _mm_sub_ps(first, second) ((first) - (second))
#define _mm_mul_ps(first, second) ((first) * (second))
#define _mm_unpacklo_ps(first, second) __builtin_shufflevector(first, second, 0, 4, 1, 5)
#define _mm_unpackhi_ps(first, second) __builtin_shufflevector(first, second, 2, 6, 3, 7)

#define _MM_SHUFFLE(lane3, lane2, lane1, lane0) \
  (((lane3) << 6) | ((lane2) << 4) | ((lane1) << 2) | (lane0))

#define _mm_shuffle_ps(first, second, lanes)                              \
  __builtin_shufflevector(first, second, (lanes) & 3, ((lanes) >> 2) & 3, \
                          4 + (((lanes) >> 4) & 3), 4 + (((lanes) >> 6) & 3))

#define _MM_TRANSPOSE4_PS(row0, row1, row2, row3)                 \
  do {                                                            \
    const __m128 low01 = _mm_unpacklo_ps(row0, row1);             \
    const __m128 low23 = _mm_unpacklo_ps(row2, row3);             \
    const __m128 high01 = _mm_unpackhi_ps(row0, row1);            \
    const __m128 high23 = _mm_unpackhi_ps(row2, row3);            \
    (row0) = __builtin_shufflevector(low01, low23, 0, 1, 4, 5);   \
    (row1) = __builtin_shufflevector(low01, low23, 2, 3, 6, 7);   \
    (row2) = __builtin_shufflevector(high01, high23, 0, 1, 4, 5); \
    (row3) = __builtin_shufflevector(high01, high23, 2, 3, 6, 7); \
  } while (0)
