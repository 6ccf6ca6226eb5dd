#pragma once

// React Native's bridging headers name this type. No Nilas module uses it, so the test host needs
// no other part of Folly.
namespace folly {
struct dynamic {};
}  // namespace folly
