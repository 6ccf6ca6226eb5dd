#pragma once

#include <stdexcept>
#include <string>

#ifdef _WIN32
#include <windows.h>
#else
#include <dlfcn.h>
#endif

namespace nilas::test {

/// Returns the symbol `name` of the library at `path`, which stays loaded until the process ends.
template <typename Symbol>
Symbol* loadSymbol(const std::string& path, const char* name) {
#ifdef _WIN32
  void* symbol = reinterpret_cast<void*>(GetProcAddress(LoadLibraryA(path.c_str()), name));
#else
  void* library = dlopen(path.c_str(), RTLD_NOW);
  if (library == nullptr) throw std::runtime_error(dlerror());
  void* symbol = dlsym(library, name);
#endif
  if (symbol == nullptr) throw std::runtime_error(path + " does not export " + name);
  return reinterpret_cast<Symbol*>(symbol);
}

}  // namespace nilas::test
