// Routes are found on Node's pool of threads, which has four unless it is told otherwise before its first use.
// Loading an ES module already uses it, so this file is CommonJS.
const cores = process.getBuiltinModule('node:os').availableParallelism();

// Each thread holds a copy of the graph, hence the ceiling.
process.env.UV_THREADPOOL_SIZE ||= String(Math.min(Math.max(cores, 4), 16));
