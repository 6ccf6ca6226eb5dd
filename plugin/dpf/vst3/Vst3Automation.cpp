#include "dpf/vst3/Vst3Automation.h"

#include <algorithm>
#include <tuple>

namespace nilas {
namespace {

std::tuple<std::int32_t, bool, ParameterId> getSortKey(const AutomationPoint& point) {
  return {point.frame, getParameterInfo(point.id).kind == ParameterKind::trigger, point.id};
}

}  // namespace

bool Vst3Automation::Cursor::advance() {
  const v3_param_value_queue* methods = v3_cpp_obj(queue);
  return nextIndex < methods->get_point_count(queue) &&
         methods->get_point(queue, nextIndex++, &point.frame, &point.normalizedValue) == V3_OK;
}

Vst3Automation::Vst3Automation(v3_param_changes** changes) {
  const int queueCount = changes == nullptr ? 0 : v3_cpp_obj(changes)->get_param_count(changes);
  for (int index = 0; index < queueCount && cursorCount_ < kParameterCount; ++index) {
    v3_param_value_queue** queue = v3_cpp_obj(changes)->get_param_data(changes, index);
    if (queue == nullptr) continue;
    const v3_param_id id = v3_cpp_obj(queue)->get_param_id(queue);
    if (id >= kParameterCount) continue;
    Cursor cursor{queue, 0, {static_cast<ParameterId>(id), 0, 0.0}};
    if (cursor.advance()) cursors_[cursorCount_++] = cursor;
  }
}

std::optional<AutomationPoint> Vst3Automation::readNextPoint() {
  if (cursorCount_ == 0) return std::nullopt;
  Cursor& earliest = *std::min_element(cursors_.begin(), cursors_.begin() + cursorCount_,
                                       [](const Cursor& first, const Cursor& second) {
                                         return getSortKey(first.point) < getSortKey(second.point);
                                       });
  const AutomationPoint point = earliest.point;
  if (!earliest.advance()) earliest = cursors_[--cursorCount_];
  return point;
}

}  // namespace nilas
