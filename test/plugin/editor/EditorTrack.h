#pragma once

#include <mutex>
#include <string>
#include <thread>
#include <vector>

#include "ClapInstance.h"
#include "clap/ext/gui.h"

namespace nilas::test {

/// One CLAP instance that plays a tone in real time on its own thread while its editor is used.
class EditorTrack {
 public:
  explicit EditorTrack(const std::string& pluginPath);
  ~EditorTrack();
  EditorTrack(const EditorTrack&) = delete;
  EditorTrack& operator=(const EditorTrack&) = delete;

  /// Both return the editor's width and height.
  std::array<std::uint32_t, 2> openEditor(std::uint32_t parentWindow, double scale);
  std::array<std::uint32_t, 2> scaleEditor(double scale);
  void resizeEditor(std::uint32_t width, std::uint32_t height);
  void closeEditor();
  void runTimer();

  void setInputAmplitude(double amplitude);
  void automate(std::uint32_t parameterId, double value);
  /// JSON: every edit that the plugin has reported, and the peak of each output block so far.
  std::string describe();

 private:
  const clap_plugin_gui_t& getGui() const;
  void processBlock();
  void recordEdit(const clap_event_header_t& header);

  ClapInstance instance_;
  bool isEditorOpen_ = false;

  std::mutex mutex_;
  double inputAmplitude_ = 0.25;
  std::vector<HostEvent> pendingEvents_;
  std::vector<std::string> edits_;
  std::vector<float> blockPeaks_;

  std::jthread audioThread_;
};

}  // namespace nilas::test
