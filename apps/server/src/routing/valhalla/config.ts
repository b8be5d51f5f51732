import { join } from 'node:path';

const DISTANCE_LIMITS = {
  max_distance: 500_000,
  max_locations: 20,
  max_matrix_distance: 500_000,
  max_matrix_location_pairs: 2500,
};

const hierarchyLimits = (arterialM: number): object => ({
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: arterialM, 2: 5000 },
});

/** Each thread keeps room for this many steps of a search. Valhalla's own figures suit a continent. */
const RESERVED_LABELS = 50_000;

/** Valhalla's configuration for the graph in a folder. It insists on keys for actions that we never call. */
export function valhallaConfig(graphDir: string): Record<string, object> {
  return {
    // Its log would hold positions.
    logging: { type: '' },
    mjolnir: {
      tile_dir: join(graphDir, 'tiles'),
      admin: join(graphDir, 'admin.sqlite'),
      id_table_size: 1_000_000,
      max_cache_size: 200_000_000,
      hierarchy: true,
      shortcuts: true,
    },
    loki: {
      actions: ['route', 'locate', 'sources_to_targets'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      // The other algorithm searches from every point at once, which takes hundreds of megabytes.
      source_to_target_algorithm: 'timedistancematrix',
      max_reserved_labels_count_astar: RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
      max_reserved_labels_count_dijkstras: RESERVED_LABELS,
      max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS / 10,
      costmatrix: { hierarchy_limits: hierarchyLimits(20_000) },
      // Seconds to search on after the first path is found. The usual 420 covers most of a town, and finds nothing better.
      bidirectional_astar: { threshold_delta: 150, hierarchy_limits: hierarchyLimits(20_000) },
      unidirectional_astar: { hierarchy_limits: hierarchyLimits(100_000) },
    },
    meili: {
      mode: 'auto',
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { size: 500, cache_size: 1000 },
    },
    service_limits: {
      auto: DISTANCE_LIMITS,
      pedestrian: {
        ...DISTANCE_LIMITS,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 10_000,
      },
      skadi: { max_shape: 1, min_resample: 10 },
      status: { allow_verbose: false },
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance: 1,
        max_locations: 1,
        max_distance_contour: 1,
      },
      trace: {
        max_distance: 1,
        max_gps_accuracy: 1,
        max_search_radius: 1,
        max_shape: 1,
        max_alternates: 1,
        max_alternates_shape: 1,
      },
      max_exclude_locations: 50,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
    },
  };
}
