-- Functions for scripts that run in ardour7-lua. ArdourHome.ts sets SESSION_DIR and PLUGIN_FORMAT.

local SAMPLE_RATE = 48000
local PLUGIN_TYPES = { vst3 = ARDOUR.PluginType.VST3, lv2 = ARDOUR.PluginType.LV2 }

AudioEngine:set_backend("None (Dummy)", "", "")

local function add_plugin(track, name, plugin_type, index)
  local processor = ARDOUR.LuaAPI.new_plugin(Session, name, plugin_type, "")
  assert(not processor:isnil(), "Ardour did not find the plugin " .. name)
  assert(track:add_processor_by_index(processor, index, nil, true) == 0, "cannot insert " .. name)
  return processor:to_insert()
end

-- Creates one track with testTone.lua and Nilas after it. Returns both inserts.
function create_test_session(channel_count)
  assert(create_session(SESSION_DIR, "session", SAMPLE_RATE), "cannot create the session")
  local track = Session:new_audio_track(channel_count, 2, nil, 1, "Track",
    ARDOUR.PresentationInfo.max_order, ARDOUR.TrackMode.Normal, false, false):front()
  local tone = add_plugin(track, "Test Tone", ARDOUR.PluginType.Lua, 0)
  return add_plugin(track, "Nilas", PLUGIN_TYPES[PLUGIN_FORMAT], 1), tone
end

function save_test_session()
  assert(Session:save_state("", false, false, false, false, false) == 0, "cannot save the session")
end

-- Returns the Nilas insert of the saved session.
function open_test_session()
  assert(load_session(SESSION_DIR, "session"), "cannot load the session")
  return Session:route_by_name("Track"):nth_plugin(1):to_insert()
end

local function find_parameter_index(insert, label)
  local plugin = insert:plugin(0)
  for index = 0, plugin:parameter_count() - 1 do
    local port, status = plugin:nth_parameter(index, false)
    if status[2] and plugin:parameter_label(port) == label then return index end
  end
  error("no parameter has the label " .. label)
end

function set_value(insert, label, value)
  assert(ARDOUR.LuaAPI.set_plugin_insert_param(insert, find_parameter_index(insert, label), value))
end

function get_value(insert, label)
  return (ARDOUR.LuaAPI.get_plugin_insert_param(insert, find_parameter_index(insert, label), false))
end

function set_automation_state(insert, label, state)
  local port = insert:plugin(0):nth_parameter(find_parameter_index(insert, label), false)
  local parameter = Evoral.Parameter(ARDOUR.AutomationType.PluginAutomation, 0, port)
  insert:to_automatable():automation_control(parameter, false)
    :set_automation_state(state)
end

-- `points` is a list of {seconds, value}.
function automate(insert, label, points)
  local _, events = ARDOUR.LuaAPI.plugin_automation(insert, find_parameter_index(insert, label))
  for _, point in ipairs(points) do
    events:add(Temporal.timepos_t(math.floor(point[1] * SAMPLE_RATE)), point[2], false, false)
  end
  set_automation_state(insert, label, ARDOUR.AutoState.Play)
end

-- The test's timeout ends a wait for a condition that never holds.
function wait_until(condition)
  while not condition() do ARDOUR.LuaAPI.usleep(10000) end
end

function report(name, value)
  print(string.format("REPORT %s=%s", name, value))
end

-- Waits until the plugins have processed every change made so far.
function wait_for_processing()
  local tone = Session:route_by_name("Track"):nth_plugin(0):to_insert()
  local first_count = get_value(tone, "Block Count")
  wait_until(function() return get_value(tone, "Block Count") >= first_count + 3 end)
end

-- The peak level of the track's left output during the next few blocks.
function measure_peak_db()
  local meter = Session:route_by_name("Track"):peak_meter()
  meter:reset_max()
  wait_for_processing()
  return meter:meter_level(0, ARDOUR.MeterType.MeterMaxPeak)
end
