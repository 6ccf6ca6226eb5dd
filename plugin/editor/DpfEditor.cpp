#include <cmath>
#include <memory>

#include "DistrhoUI.hpp"
#include "dpf/NilasPlugin.h"
#include "editor/EditorWindow.h"
#include "editor/session/EditorSession.h"

namespace nilas {
namespace {

constexpr unsigned kDefaultWidth = 1100;
constexpr unsigned kDefaultHeight = 700;

unsigned scaleLength(unsigned length, double factor) {
  return static_cast<unsigned>(std::lround(length * factor));
}

/// Connects DPF's editor callbacks to the system's window and the session.
class DpfEditor final : public DISTRHO::UI, private EditorHost {
 public:
  // DPF would report DISTRHO_UI_DEFAULT_WIDTH to hosts without the scale. With that macro undefined
  // it measures a temporary editor, which has no parent and is never shown.
  DpfEditor() : scale_(getScaleFactor()) {
    constrainSize();
    setSize(scaleLength(kDefaultWidth, scale_), scaleLength(kDefaultHeight, scale_));
    window_ = createEditorWindow(getParentWindowHandle(), getGeometry());
    auto* plugin = static_cast<DISTRHO::NilasPlugin*>(getPluginInstancePointer());
    EditorHost& host = *this;
    session_ = std::make_unique<EditorSession>(plugin->getHostedEffect(), host, *window_,
                                               getUserStorageDirectory());
  }

  std::uintptr_t getNativeWindowHandle() const noexcept override {
    return window_->getNativeHandle();
  }

 private:
  void uiIdle() override {
    window_->processEvents();
    session_->reportChanges();
    if (window_->isCloseRequested()) hide();
  }

  void parameterChanged(std::uint32_t index, float value) override {
    // DPF also reports the latency port of LV2, which follows the parameters.
    if (index >= kParameterCount) return;
    session_->reportHostParameter(static_cast<ParameterId>(index), value);
  }

  /// The session reads the preset id from the effect.
  void stateChanged(const char* /*key*/, const char* /*value*/) override {}

  /// The base class would ask the host for the size that the host has just set.
  void sizeChanged(unsigned /*width*/, unsigned /*height*/) override {
    if (window_) window_->setGeometry(getGeometry());
  }

  void uiScaleFactorChanged(double scale) override {
    const double ratio = scale / scale_;
    scale_ = scale;
    constrainSize();
    setSize(scaleLength(getWidth(), ratio), scaleLength(getHeight(), ratio));
    UI::sizeChanged(getWidth(), getHeight());
  }

  void visibilityChanged(bool isVisible) override { window_->setVisible(isVisible); }

  void beginGesture(ParameterId id) override { editParameter(static_cast<int>(id), true); }
  void endGesture(ParameterId id) override { editParameter(static_cast<int>(id), false); }

  void setParameter(ParameterId id, float value) override {
    setParameterValue(static_cast<int>(id), value);
  }

  WindowGeometry getGeometry() const {
    return {static_cast<int>(getWidth()), static_cast<int>(getHeight()), scale_};
  }

  void constrainSize() {
    setGeometryConstraints(scaleLength(kMinimumWidth, scale_), scaleLength(kMinimumHeight, scale_));
  }

  double scale_;
  std::unique_ptr<EditorWindow> window_;
  std::unique_ptr<EditorSession> session_;
};

}  // namespace
}  // namespace nilas

DISTRHO::UI* DISTRHO::createUI() {
  return new nilas::DpfEditor();
}
