ardour { ["type"] = "dsp", name = "Test Tone", description = "A 440 Hz sine at -20 dBFS" }

local block_count = 0
local phase = 0
local phase_step = 0

function dsp_ioconfig()
  return { { audio_in = -1, audio_out = -1 } }
end

function dsp_params()
  return {
    { ["type"] = "input", name = "On", min = 0, max = 1, default = 1, toggled = true },
    { ["type"] = "output", name = "Block Count", min = 0, max = 2 ^ 24 },
  }
end

function dsp_init(sample_rate)
  phase_step = 2 * math.pi * 440 / sample_rate
end

function dsp_run(_, outputs, frame_count)
  local controls = CtrlPorts:array()
  block_count = block_count + 1
  controls[2] = block_count
  local amplitude = 0.1 * controls[1]
  local samples = {}
  for frame = 1, frame_count do
    samples[frame] = amplitude * math.sin(phase)
    phase = phase + phase_step
  end
  for channel = 1, #outputs do outputs[channel]:set_table(samples, frame_count) end
end
