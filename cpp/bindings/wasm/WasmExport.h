#pragma once

/// Exports the function that follows under `name`: `NILAS_EXPORT(getCount) int getCount() {...}`.
#define NILAS_EXPORT(name) extern "C" __attribute__((export_name(#name)))
