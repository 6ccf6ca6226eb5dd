// Usage: nilas_session_host STORAGE_DIRECTORY
// Runs the real EditorSession and effect without a window. Each line of standard input is a
// command, answered by a JSON array of the calls that the session made. NativeSession.ts is the
// other side.

#include <iomanip>
#include <iostream>
#include <sstream>
#include <utility>
#include <vector>

#include "TestTone.h"
#include "editor/session/EditorSession.h"

namespace nilas::test {
namespace {

class SessionHost final : public EditorHost, public WebView {
 public:
  explicit SessionHost(const char* storageDirectory)
      : session_(effect_, *this, *this, storageDirectory) {}

  std::vector<std::string> runCommand(const std::string& line) {
    MessageReader arguments(line);
    const std::string_view command = arguments.readName();
    if (command == "page") {
      session_.handleMessage(std::string_view(line).substr(command.size() + 1));
    } else if (command == "automate") {
      const auto id = static_cast<ParameterId>(arguments.readInteger());
      effect_.setParameter(id, static_cast<float>(arguments.readNumber()));
    } else if (command == "process") {
      processSecond(arguments.readNumber());
    } else if (command == "finishSave") {
      saveCallback_(arguments.readBytes());
    } else if (command == "reportStateError") {
      effect_.reportStateError();
    } else if (command == "losePage") {
      session_.handlePageLoss();
    }
    session_.reportChanges();
    return std::exchange(calls_, {});
  }

  void beginGesture(ParameterId id) override { recordHostCall("begin", id); }
  void endGesture(ParameterId id) override { recordHostCall("end", id); }

  void setParameter(ParameterId id, float value) override {
    recordHostCall(MessageWriter("set").addNumber(value).getText(), id);
    effect_.setParameter(id, value);
  }

  void sendMessage(const std::string& message) override { calls_.push_back("page " + message); }
  void setKeyboardFocus(bool /*hasFocus*/) override {}

  void saveFile(const std::string& fileName, const std::string& contents,
                SaveCallback callback) override {
    calls_.push_back(MessageWriter("saveFile").addBytes(fileName).addBytes(contents).getText());
    saveCallback_ = std::move(callback);
  }

 private:
  void recordHostCall(const std::string& action, ParameterId id) {
    calls_.push_back(std::string("host ") + getParameterInfo(id).id + " " + action);
  }

  void processSecond(double amplitude) {
    const ToneBlock input = createToneBlock(amplitude);
    ToneBlock output;
    for (int blockIndex = 0; blockIndex < 100; ++blockIndex) {
      effect_.process({input.data(), input.data(), output.data(), output.data(), kToneBlockSize});
    }
  }

  std::vector<std::string> calls_;
  SaveCallback saveCallback_;
  HostedEffect effect_{48000.0};
  EditorSession session_;
};

}  // namespace
}  // namespace nilas::test

int main(int argumentCount, char** arguments) {
  if (argumentCount != 2) return 1;
  nilas::test::SessionHost host(arguments[1]);
  for (std::string line; std::getline(std::cin, line);) {
    const char* separator = "";
    std::cout << '[';
    for (const std::string& call : host.runCommand(line)) {
      std::cout << std::exchange(separator, ",") << std::quoted(call);
    }
    std::cout << "]\n" << std::flush;
  }
  return 0;
}
