// Background tasks of this area, which phones define at launch.
