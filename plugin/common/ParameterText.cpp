#include "common/ParameterText.h"

#include <array>
#include <cmath>
#include <iomanip>
#include <locale>
#include <span>
#include <sstream>

#include "common/ParameterRange.h"

namespace nilas {
namespace {

constexpr std::array kSwitchLabels{"Off", "On"};

std::span<const char* const> getValueLabels(const ParameterInfo& info) {
  const bool isSwitch = info.kind == ParameterKind::toggle || info.kind == ParameterKind::trigger;
  return isSwitch ? kSwitchLabels : info.choiceLabels;
}

bool isMapped(const ParameterInfo& info) {
  return info.mappedStart != 0.0f;
}

bool isPercentage(const ParameterInfo& info) {
  return std::string_view(info.unit) == "%";
}

int getDecimalCount(std::string_view unit) {
  if (unit == "Hz") return 0;
  return unit == "%" || unit == "dB" ? 1 : 2;
}

double convertToQuantity(ParameterId id, float value) {
  Parameters parameters;
  parameters.set(id, value);
  const ParameterInfo& info = getParameterInfo(id);
  if (isMapped(info)) return parameters.getMapped(id);
  return parameters.get(id) * (isPercentage(info) ? 100.0 : 1.0);
}

double convertToValue(const ParameterInfo& info, double quantity) {
  if (isMapped(info)) {
    return std::log(std::fmax(quantity, 0.0) / info.mappedStart) /
           std::log(info.mappedEnd / info.mappedStart);
  }
  return quantity / (isPercentage(info) ? 100.0 : 1.0);
}

/// Lower case, without spaces, and with a point for a decimal comma.
std::string normalizeText(std::string_view text) {
  std::string normalized;
  for (const char character : text) {
    if (character == ' ') continue;
    normalized += character == ',' ? '.' : std::tolower(character, std::locale::classic());
  }
  return normalized;
}

std::optional<double> parseQuantity(const std::string& text) {
  const std::string digits = text.substr(0, text.find_first_not_of("+-.0123456789"));
  std::istringstream stream(digits);
  stream.imbue(std::locale::classic());
  double number = 0.0;
  if (!(stream >> number)) return std::nullopt;
  const std::string unit = text.substr(digits.size());
  if (unit.starts_with('k')) return number * 1000.0;
  return unit == "ms" ? number / 1000.0 : number;
}

}  // namespace

bool isValueInUnit(const ParameterInfo& info) {
  return !isMapped(info) && !isPercentage(info);
}

std::string formatParameterValue(ParameterId id, float value) {
  const ParameterInfo& info = getParameterInfo(id);
  if (info.kind != ParameterKind::number) {
    return getValueLabels(info)[static_cast<std::size_t>(constrainValue(id, value))];
  }
  std::ostringstream stream;
  stream.imbue(std::locale::classic());
  stream << std::fixed << std::setprecision(getDecimalCount(info.unit))
         << convertToQuantity(id, value);
  const std::string text = stream.str();
  const bool isNegativeZero = text[0] == '-' && text.find_first_not_of("-0.") == std::string::npos;
  return text.substr(isNegativeZero ? 1 : 0);
}

std::string formatParameterValueWithUnit(ParameterId id, float value) {
  const std::string unit = getParameterInfo(id).unit;
  return formatParameterValue(id, value) + (unit.empty() ? "" : " " + unit);
}

std::optional<float> parseParameterValue(ParameterId id, std::string_view text) {
  const ParameterInfo& info = getParameterInfo(id);
  const std::string normalized = normalizeText(text);
  const auto labels = getValueLabels(info);
  for (std::size_t index = 0; index < labels.size(); ++index) {
    if (normalized == normalizeText(labels[index])) return static_cast<float>(index);
  }
  const std::optional<double> quantity = parseQuantity(normalized);
  if (!quantity) return std::nullopt;
  return constrainValue(id, static_cast<float>(convertToValue(info, *quantity)));
}

}  // namespace nilas
