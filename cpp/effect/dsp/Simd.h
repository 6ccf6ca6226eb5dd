#pragma once

#include <cstdint>
#include <cstring>

/// Everything that a vectorised kernel calls with vector arguments must be inlined into it, so that
/// it is compiled for the kernel's instruction set.
#define NILAS_INLINE __attribute__((always_inline))

#if defined(__x86_64__) && !defined(NILAS_DISABLE_AVX2)
#define NILAS_DISPATCH_AVX2 1
#endif

/// Compiler vector extensions: one source for SSE2, NEON and wasm (4 lanes) and AVX2 (8 lanes).
namespace nilas::simd {

using Float4 = float __attribute__((vector_size(16)));
using Float8 = float __attribute__((vector_size(32)));

inline constexpr int kMaxLaneCount = 8;

template <typename V>
inline constexpr int kLaneCount = sizeof(V) / sizeof(float);

/// The 32-bit integer vector with as many lanes as V. Comparisons return it as a mask.
template <typename V>
using IntOf = decltype(V{} < V{});

template <typename V, typename Element>
NILAS_INLINE inline V load(const Element* source) {
  V vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

template <typename V, typename Element>
NILAS_INLINE inline void store(Element* destination, V vector) {
  std::memcpy(destination, &vector, sizeof vector);
}

template <typename V>
NILAS_INLINE inline V broadcast(float value) {
  if constexpr (kLaneCount<V> == 8) {
    // GCC would build `value - V{}` one lane at a time, as this function is not itself AVX2 code.
    const Float4 half = value - Float4{};
    return __builtin_shufflevector(half, half, 0, 0, 0, 0, 0, 0, 0, 0);
  } else {
    return value - V{};
  }
}

/// Fills each group of four lanes with `group`.
template <typename V>
NILAS_INLINE inline V broadcastGroup(Float4 group) {
  if constexpr (kLaneCount<V> == 8) {
    return __builtin_shufflevector(group, group, 0, 1, 2, 3, 4, 5, 6, 7);
  } else {
    return group;
  }
}

template <typename V>
NILAS_INLINE inline V min(V first, V second) {
  return second < first ? second : first;
}

template <typename V>
NILAS_INLINE inline V max(V first, V second) {
  return first < second ? second : first;
}

template <typename V>
NILAS_INLINE inline V abs(V vector) {
  return reinterpret_cast<V>(reinterpret_cast<IntOf<V>>(vector) & INT32_MAX);
}

template <typename V>
NILAS_INLINE inline float sumLanes(V vector) {
  if constexpr (kLaneCount<V> == 8) {
    return sumLanes<Float4>(__builtin_shufflevector(vector, vector, 0, 1, 2, 3) +
                            __builtin_shufflevector(vector, vector, 4, 5, 6, 7));
  } else {
    const V pairs = vector + __builtin_shufflevector(vector, vector, 2, 3, 0, 1);
    return pairs[0] + pairs[1];
  }
}

template <typename V>
NILAS_INLINE inline float findMaxLane(V vector) {
  float maximum = vector[0];
  for (int lane = 1; lane < kLaneCount<V>; ++lane) maximum = max<float>(maximum, vector[lane]);
  return maximum;
}

#ifdef NILAS_DISPATCH_AVX2
inline bool hasAvx2() {
  return __builtin_cpu_supports("avx2") && __builtin_cpu_supports("fma");
}

template <typename Kernel>
__attribute__((target("avx2,fma"))) auto runWithAvx2(Kernel kernel) {
  return kernel.template operator()<Float8>();
}
#endif

/// Runs `kernel`, a lambda `[&]<typename V>() NILAS_INLINE {...}`, with the CPU's widest vector.
/// What it captures by value stays in registers, since no store can alias the copy.
template <typename Kernel>
auto vectorize(Kernel kernel) {
#ifdef NILAS_DISPATCH_AVX2
  if (hasAvx2()) return runWithAvx2(kernel);
#endif
  return kernel.template operator()<Float4>();
}

}  // namespace nilas::simd
