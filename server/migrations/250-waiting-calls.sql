-- The console lists waiting calls best first, however many there are.
create index robot_calls_waiting on robot_calls (score, id) where state = 'waiting';
