#pragma once

#include "player/song/FrameQueue.h"

namespace nilas {

/// `frames[seamIndex]` is the song's first frame, and the frame before it is its last. If the join
/// would click, fades up to `fadeLength` frames on each side. A file cut to loop stays unchanged.
void smoothLoopSeam(FrameQueue& frames, int seamIndex, int fadeLength);

}  // namespace nilas
