// Adds the factory presets to the LV2 bundle in the working directory. DPF's own presets would also
// set Bypass, Freeze and Clear on Start.

#include <fstream>
#include <iomanip>
#include <iostream>

#include "DistrhoPluginInfo.h"
#include "common/generated/FactoryPresets.h"

namespace nilas {
namespace {

constexpr const char* kPrefixes =
    "@prefix lv2: <http://lv2plug.in/ns/lv2core#> .\n"
    "@prefix pset: <http://lv2plug.in/ns/ext/presets#> .\n"
    "@prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> .\n"
    "@prefix state: <http://lv2plug.in/ns/ext/state#> .\n";

void writePresetIdProperty(std::ostream& turtle) {
  turtle << "\n<" DISTRHO_PLUGIN_LV2_STATE_PREFIX << kPresetIdStateKey << ">\n"
         << "  a <http://www.w3.org/2002/07/owl#DatatypeProperty> ;\n"
         << "  rdfs:label \"Preset id\" .\n";
}

void writeDeclaration(std::ostream& turtle, const FactoryPreset& preset) {
  turtle << "\n<" DISTRHO_PLUGIN_URI "#" << preset.id << ">\n"
         << "  a pset:Preset ;\n"
         << "  lv2:appliesTo <" DISTRHO_PLUGIN_URI "> ;\n"
         << "  rdfs:label " << std::quoted(preset.name) << " ;\n";
}

void writeValues(std::ostream& turtle, const FactoryPreset& preset) {
  for (int index = 0; index < kParameterCount; ++index) {
    if (kParameterTable[index].isHostOnly) continue;
    turtle << "  lv2:port [ lv2:symbol " << std::quoted(kParameterTable[index].id)
           << " ; pset:value " << std::fixed << preset.values[index] << " ] ;\n";
  }
  turtle << "  state:state [ <" DISTRHO_PLUGIN_LV2_STATE_PREFIX << kPresetIdStateKey << "> "
         << std::quoted(preset.id) << " ] .\n";
}

bool writePresets() {
  std::ofstream manifest("manifest.ttl", std::ios::app);
  std::ofstream presets("presets.ttl");
  manifest << kPrefixes;
  presets << kPrefixes;
  writePresetIdProperty(presets);
  for (const FactoryPreset& preset : kFactoryPresets) {
    writeDeclaration(manifest, preset);
    manifest << "  rdfs:seeAlso <presets.ttl> .\n";
    writeDeclaration(presets, preset);
    writeValues(presets, preset);
  }
  return manifest.flush().good() && presets.flush().good();
}

}  // namespace
}  // namespace nilas

int main() {
  if (nilas::writePresets()) return 0;
  std::cerr << "Cannot write manifest.ttl or presets.ttl\n";
  return 1;
}
