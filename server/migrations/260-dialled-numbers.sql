-- A lead's phone may be corrected while a call is on the line, and the result is about the number that was dialled.
alter table robot_calls add column dialled text;
alter table phone_calls add column dialled text;
