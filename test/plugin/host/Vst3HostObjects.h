#pragma once

#include <algorithm>
#include <cstdint>
#include <utility>
#include <vector>

#include "PluginInstance.h"
#include "travesty/audio_processor.h"
#include "travesty/bstream.h"

// Each object starts with a pointer to its method table, as VST3 requires. The plugin only borrows
// them, so the reference-counting methods are absent.

namespace nilas::test {

struct Vst3Stream {
  struct Methods : v3_funknown {
    v3_bstream stream;
  };

  static v3_result V3_API read(void* self, void* bytes, std::int32_t count, std::int32_t* moved) {
    *moved = static_cast<std::int32_t>(static_cast<Vst3Stream*>(self)->chunks.read(bytes, count));
    return V3_OK;
  }
  static v3_result V3_API write(void* self, void* bytes, std::int32_t count, std::int32_t* moved) {
    *moved = static_cast<std::int32_t>(static_cast<Vst3Stream*>(self)->chunks.write(bytes, count));
    return V3_OK;
  }
  static constexpr Methods kMethods{{}, {read, write, nullptr, nullptr}};

  v3_bstream** getInterface() { return reinterpret_cast<v3_bstream**>(this); }

  const Methods* methods = &kMethods;
  ChunkedStream chunks;
};

struct Vst3ValueQueue {
  static v3_param_id V3_API getId(void* self) { return static_cast<Vst3ValueQueue*>(self)->id; }
  static std::int32_t V3_API countPoints(void* self) {
    return static_cast<std::int32_t>(static_cast<Vst3ValueQueue*>(self)->points.size());
  }
  static v3_result V3_API getPoint(void* self, std::int32_t index, std::int32_t* frame,
                                   double* value) {
    const auto& point = static_cast<Vst3ValueQueue*>(self)->points[index];
    *frame = point.first;
    *value = point.second;
    return V3_OK;
  }
  static constexpr v3_param_value_queue_cpp kMethods{{}, {getId, countPoints, getPoint, nullptr}};

  const v3_param_value_queue_cpp* methods = &kMethods;
  v3_param_id id = 0;
  std::vector<std::pair<std::int32_t, double>> points;
};

struct Vst3ParameterChanges {
  static std::int32_t V3_API countQueues(void* self) {
    return static_cast<std::int32_t>(static_cast<Vst3ParameterChanges*>(self)->queues.size());
  }
  static v3_param_value_queue** V3_API getQueue(void* self, std::int32_t index) {
    return reinterpret_cast<v3_param_value_queue**>(
        &static_cast<Vst3ParameterChanges*>(self)->queues[index]);
  }
  static constexpr v3_param_changes_cpp kMethods{{}, {countQueues, getQueue, nullptr}};

  v3_param_changes** getInterface() { return reinterpret_cast<v3_param_changes**>(this); }

  void addPoint(v3_param_id id, std::int32_t frame, double normalizedValue) {
    const auto match = std::ranges::find(queues, id, &Vst3ValueQueue::id);
    Vst3ValueQueue& queue = match == queues.end() ? queues.emplace_back() : *match;
    queue.id = id;
    queue.points.emplace_back(frame, normalizedValue);
  }

  const v3_param_changes_cpp* methods = &kMethods;
  std::vector<Vst3ValueQueue> queues;
};

}  // namespace nilas::test
