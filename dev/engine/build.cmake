# Builds the Node binding. Usage: cmake -DENGINE_DIRECTORY=... -DBUILD_DIRECTORY=... -P build.cmake

# Serializes concurrent builds. The operating system releases the lock of a killed process.
file(LOCK "${BUILD_DIRECTORY}" DIRECTORY)

cmake_host_system_information(RESULT JOB_COUNT QUERY NUMBER_OF_LOGICAL_CORES)
if(DEFINED ENV{CMAKE_BUILD_PARALLEL_LEVEL})
  set(JOB_COUNT $ENV{CMAKE_BUILD_PARALLEL_LEVEL})
endif()

execute_process(
  COMMAND "${CMAKE_COMMAND}" -S "${ENGINE_DIRECTORY}" -B "${BUILD_DIRECTORY}"
    -DCMAKE_BUILD_TYPE=Release -DUNDERTONE_BUILD_NODE_BINDING=ON
  COMMAND_ERROR_IS_FATAL ANY)
execute_process(
  COMMAND "${CMAKE_COMMAND}" --build "${BUILD_DIRECTORY}" --parallel ${JOB_COUNT}
  COMMAND_ERROR_IS_FATAL ANY)
