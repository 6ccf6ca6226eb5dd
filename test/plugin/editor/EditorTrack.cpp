#include "EditorTrack.h"

#include <chrono>
#include <sstream>
#include <utility>

#include "TestTone.h"
#include "clap/ext/timer-support.h"
#include "effect/Parameters.h"

namespace nilas::test {
namespace {

constexpr clap_id kTimerId = 1;

constexpr clap_host_gui_t kHostGui{
    .resize_hints_changed = [](const clap_host_t*) {},
    .request_resize = [](const clap_host_t*, std::uint32_t, std::uint32_t) { return false; },
    .request_show = [](const clap_host_t*) { return false; },
    .request_hide = [](const clap_host_t*) { return false; },
    .closed = [](const clap_host_t*, bool) {}};

bool registerTimer(const clap_host_t* /*host*/, std::uint32_t /*periodMs*/, clap_id* timerId) {
  *timerId = kTimerId;
  return true;
}

constexpr clap_host_timer_support_t kHostTimer{
    .register_timer = registerTimer,
    .unregister_timer = [](const clap_host_t*, clap_id) { return true; }};

template <typename Items>
std::string formatList(const Items& items) {
  std::ostringstream text;
  const char* separator = "";
  for (const auto& item : items) text << std::exchange(separator, ",") << item;
  return "[" + text.str() + "]";
}

}  // namespace

EditorTrack::EditorTrack(const std::string& pluginPath)
    : instance_(pluginPath, {{CLAP_EXT_GUI, &kHostGui}, {CLAP_EXT_TIMER_SUPPORT, &kHostTimer}}) {
  instance_.onOutputEvent = [this](const clap_event_header_t& header) { recordEdit(header); };
  instance_.activate({});
  audioThread_ = std::jthread([this](const std::stop_token& stopToken) {
    while (!stopToken.stop_requested()) {
      processBlock();
      std::this_thread::sleep_for(std::chrono::milliseconds(10));
    }
  });
}

EditorTrack::~EditorTrack() {
  closeEditor();
  audioThread_ = {};
  instance_.deactivate();
}

std::array<std::uint32_t, 2> EditorTrack::openEditor(std::uint32_t parentWindow, double scale) {
  const clap_plugin_t* plugin = instance_.getPlugin();
  const clap_window_t parent{.api = CLAP_WINDOW_API_X11, .x11 = parentWindow};
  require(getGui().create(plugin, CLAP_WINDOW_API_X11, false), "gui.create");
  require(getGui().can_resize(plugin), "gui.can_resize");
  const std::array size = scaleEditor(scale);
  require(getGui().set_parent(plugin, &parent), "gui.set_parent");
  require(getGui().show(plugin), "gui.show");
  isEditorOpen_ = true;
  return size;
}

std::array<std::uint32_t, 2> EditorTrack::scaleEditor(double scale) {
  std::uint32_t width = 0;
  std::uint32_t height = 0;
  require(getGui().set_scale(instance_.getPlugin(), scale), "gui.set_scale");
  require(getGui().get_size(instance_.getPlugin(), &width, &height), "gui.get_size");
  return {width, height};
}

void EditorTrack::resizeEditor(std::uint32_t width, std::uint32_t height) {
  require(getGui().set_size(instance_.getPlugin(), width, height), "gui.set_size");
}

void EditorTrack::closeEditor() {
  if (std::exchange(isEditorOpen_, false)) getGui().destroy(instance_.getPlugin());
}

void EditorTrack::runTimer() {
  if (!isEditorOpen_) return;
  instance_.getExtension<clap_plugin_timer_support_t>(CLAP_EXT_TIMER_SUPPORT)
      .on_timer(instance_.getPlugin(), kTimerId);
}

void EditorTrack::setInputAmplitude(double amplitude) {
  const std::scoped_lock lock(mutex_);
  inputAmplitude_ = amplitude;
}

void EditorTrack::automate(std::uint32_t parameterId, double value) {
  const std::scoped_lock lock(mutex_);
  pendingEvents_.push_back({.parameterId = parameterId, .value = value});
}

std::string EditorTrack::describe() {
  const std::scoped_lock lock(mutex_);
  return R"({"edits":)" + formatList(edits_) + R"(,"blockPeaks":)" + formatList(blockPeaks_) + "}";
}

const clap_plugin_gui_t& EditorTrack::getGui() const {
  return instance_.getExtension<clap_plugin_gui_t>(CLAP_EXT_GUI);
}

void EditorTrack::processBlock() {
  const std::scoped_lock lock(mutex_);
  ToneBlock left = createToneBlock(inputAmplitude_);
  ToneBlock right = left;
  instance_.process({{left.data(), right.data()}, kToneBlockSize, true, pendingEvents_});
  pendingEvents_.clear();
  blockPeaks_.push_back(std::ranges::max(left));
}

void EditorTrack::recordEdit(const clap_event_header_t& header) {
  std::ostringstream edit;
  if (header.type == CLAP_EVENT_PARAM_VALUE) {
    const auto& event = reinterpret_cast<const clap_event_param_value_t&>(header);
    edit << kParameterTable.at(event.param_id).id << " set " << event.value;
  } else {
    const auto& event = reinterpret_cast<const clap_event_param_gesture_t&>(header);
    edit << kParameterTable.at(event.param_id).id
         << (header.type == CLAP_EVENT_PARAM_GESTURE_BEGIN ? " begin" : " end");
  }
  edits_.push_back('"' + edit.str() + '"');
}

}  // namespace nilas::test
