// Usage: nilas_editor_host CLAP_BINARY
// A CLAP host with an X11 window for each instance. Each line of standard input is a command,
// answered by one line of JSON. EditorHost.ts is the other side.

#include <X11/Xlib.h>
#include <poll.h>
#include <unistd.h>

#include <deque>
#include <iostream>
#include <sstream>

#include "EditorTrack.h"

namespace nilas::test {
namespace {

constexpr int kTimerPeriodMs = 16;

class WindowedHost {
 public:
  explicit WindowedHost(const char* pluginPath)
      : pluginPath_(pluginPath), display_(XOpenDisplay(nullptr)) {
    require(display_ != nullptr, "XOpenDisplay");
  }

  void runTimers() {
    for (EditorTrack& track : tracks_) track.runTimer();
    for (XEvent event; XCheckMaskEvent(display_, KeyPressMask, &event) != 0;) ++keyPressCount_;
  }

  std::string runCommand(std::istream& arguments) {
    std::string command;
    std::size_t index = 0;
    arguments >> command >> index;
    if (command == "create") return std::to_string(createTrack());
    if (command == "processId") return std::to_string(getpid());
    if (command == "keyPressCount") return std::to_string(keyPressCount_);
    if (command == "describe") return tracks_.at(index).describe();
    runTrackCommand(command, index, arguments);
    XSync(display_, False);
    return "null";
  }

 private:
  Window createTrack() {
    tracks_.emplace_back(pluginPath_);
    const Window root = DefaultRootWindow(display_);
    windows_.push_back(XCreateSimpleWindow(display_, root, 0, 0, 1, 1, 0, 0, 0));
    XSelectInput(display_, windows_.back(), KeyPressMask);
    XSync(display_, False);
    return windows_.back();
  }

  void runTrackCommand(const std::string& command, std::size_t index, std::istream& arguments) {
    EditorTrack& track = tracks_.at(index);
    const Window window = windows_.at(index);
    std::array<double, 2> values{};
    arguments >> values[0] >> values[1];
    if (command == "open") {
      const auto [width, height] = track.openEditor(window, values[0]);
      XResizeWindow(display_, window, width, height);
      XMapRaised(display_, window);
    } else if (command == "scale") {
      const auto [width, height] = track.scaleEditor(values[0]);
      XResizeWindow(display_, window, width, height);
    } else if (command == "resize") {
      const auto width = static_cast<unsigned>(values[0]);
      const auto height = static_cast<unsigned>(values[1]);
      XResizeWindow(display_, window, width, height);
      track.resizeEditor(width, height);
    } else if (command == "close") {
      track.closeEditor();
    } else if (command == "input") {
      track.setInputAmplitude(values[0]);
    } else {
      require(command == "automate", "recognizing the command");
      track.automate(static_cast<unsigned>(values[0]), values[1]);
    }
  }

  std::string pluginPath_;
  Display* display_;
  std::vector<Window> windows_;
  std::deque<EditorTrack> tracks_;
  int keyPressCount_ = 0;
};

}  // namespace
}  // namespace nilas::test

int main(int argumentCount, char** arguments) {
  if (argumentCount != 2) return 1;
  // poll cannot see a command that a stream has already buffered.
  std::setbuf(stdin, nullptr);
  nilas::test::WindowedHost host(arguments[1]);
  while (true) {
    host.runTimers();
    pollfd input{STDIN_FILENO, POLLIN, 0};
    if (poll(&input, 1, nilas::test::kTimerPeriodMs) <= 0) continue;
    std::string line;
    if (!std::getline(std::cin, line)) return 0;
    std::istringstream words(line);
    std::cout << host.runCommand(words) << '\n' << std::flush;
  }
}
